import axios from 'axios';

const SCRIPT_SOURCE_PATTERN = /<script src="([^"]+)"/; // <script src="/index.bundle?platform=web" defer>

/** Metro compiles on the first request, which takes minutes with a cold cache. No test's timeout should cover that. */
export default async function buildBundle({ projects }) {
  const { baseURL } = projects[0].use;
  const { data: html } = await axios.get(baseURL);
  await axios.get(html.match(SCRIPT_SOURCE_PATTERN)[1], { baseURL });
}

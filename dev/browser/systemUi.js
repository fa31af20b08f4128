import { create } from 'zustand';

/** State of what the operating system would draw over the app. */
export const useSystemUi = create(() => ({ onFileChosen: null, notice: null }));

/** Opens the file picker. Resolves to `{ name, bytes }`, or to null when it is cancelled. */
export function chooseFile() {
  return new Promise((resolve) => {
    function onFileChosen(sourceFile) {
      useSystemUi.setState({ onFileChosen: null });
      resolve(sourceFile);
    }
    useSystemUi.setState({ onFileChosen });
  });
}

export function setNotice(notice) {
  useSystemUi.setState({ notice });
}

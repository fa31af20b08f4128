import './browserPreview.css';

import { useWindowDimensions } from 'react-native';

import { Panel } from '../panel/Panel';
import { FilePicker } from './FilePicker';
import { setNotice, useSystemUi } from './systemUi';

const MIN_PANEL_WINDOW_WIDTH = 820;

/** Shows the app alone at phone width, and in a phone-sized frame beside the panel in a wide window. */
export function BrowserPreview({ services, children }) {
  const isWide = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  const { onFileChosen, notice } = useSystemUi();
  return (
    <div className={isWide ? 'preview preview-wide' : 'preview'}>
      <div className="phone">
        <div className="phone-app" inert={Boolean(onFileChosen)}>
          {children}
        </div>
        {onFileChosen && <FilePicker clock={services.clock} onFileChosen={onFileChosen} />}
        {notice && (
          <p key={notice} role="status" className="dev-ui notice" onAnimationEnd={() => setNotice(null)}>
            {notice}
          </p>
        )}
      </div>
      {isWide && <Panel services={services} />}
    </div>
  );
}

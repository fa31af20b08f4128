import { createSampleFile, listCurrentSamples } from './sampleFiles';

/** Stands in for the system's document picker. */
export function FilePicker({ clock, onFileChosen }) {
  async function chooseLocalFile({ target }) {
    const [file] = target.files;
    if (file) onFileChosen({ name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) });
  }

  function cancelOnEscape({ key }) {
    if (key === 'Escape') onFileChosen(null);
  }

  return (
    <div className="dev-ui picker-backdrop" onKeyDown={cancelOnEscape}>
      <div role="dialog" aria-label="Files" className="picker">
        <div className="row">
          <h2>Files</h2>
          <button autoFocus className="text-button" onClick={() => onFileChosen(null)}>
            Cancel
          </button>
        </div>
        <label className="card row text-button">
          Choose a file
          <input type="file" accept="application/pdf" onChange={chooseLocalFile} />
        </label>
        <h3>Samples</h3>
        <div className="card">
          {listCurrentSamples(clock).map((sample) => (
            <button key={sample.id} className="row" onClick={async () => onFileChosen(await createSampleFile(sample))}>
              <span>
                {sample.fileName}
                <small>{sample.description}</small>
              </span>
            </button>
          ))}
        </div>
      </div>
    </div>
  );
}

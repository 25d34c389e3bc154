import { useRef, useState, type ReactElement } from 'react';
import {
  CONTROL_NAMES,
  CONTROLS,
  type ControlName,
  type ControlValues,
} from './controls';

const MOVE_BUTTONS = [
  { label: 'Play a move', moveOffset: 1 },
  { label: 'Play two', moveOffset: 2 },
  { label: 'Take back', moveOffset: -1 },
];

function buildAppUrl(controls: ControlValues): string {
  return `?${new URLSearchParams({ ...controls, frame: 'off' })}`;
}

/** The app in a phone frame, beside the controls of its fakes. */
export function ControlPanel({
  initialControls,
}: {
  initialControls: ControlValues;
}): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState(initialControls);
  const [appUrl, setAppUrl] = useState(buildAppUrl(initialControls));

  function changeControl(name: ControlName, value: string): void {
    const nextControls = { ...controls, [name]: value };
    setControls(nextControls);
    if ('restartsApp' in CONTROLS[name]) {
      // These controls take effect while the app starts.
      setAppUrl(buildAppUrl(nextControls));
    } else {
      frameRef.current?.contentWindow?.setPreviewControls?.(nextControls);
    }
  }

  return (
    <div className="preview-layout">
      <iframe
        ref={frameRef}
        className="phone"
        title="Kifulight"
        src={appUrl}
        allow="clipboard-write"
      />
      <aside className="controls">
        <h1>Kifulight preview</h1>
        <p>
          The real app on a fake camera, store and cloud. Import reads any photo
          from your disk.
        </p>
        {CONTROL_NAMES.map(name => (
          <label key={name}>
            {CONTROLS[name].label}
            <select
              value={controls[name]}
              onChange={event => changeControl(name, event.target.value)}
            >
              {CONTROLS[name].options.map(option => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
        ))}
        {controls.livePace === 'manual' && (
          <div role="group" aria-label="Live moves" className="moves">
            {MOVE_BUTTONS.map(({ label, moveOffset }) => (
              <button
                key={label}
                type="button"
                onClick={() =>
                  frameRef.current?.contentWindow?.playLiveMoves?.(moveOffset)
                }
              >
                {label}
              </button>
            ))}
          </div>
        )}
      </aside>
    </div>
  );
}

import type { CSSProperties } from 'react';
import { createPortal } from 'react-dom';

import { useFarm } from '@/context/FarmProvider';

/** Reports a label as scanned, for a computer that has no camera or no printed label. */
export function LabelPicker({ onScan }: { onScan(payload: string): void }) {
  const { farm, rows, layout, boxesById } = useFarm();

  // The portal lifts the list above the controls that the scanner draws over its preview.
  return createPortal(
    <select
      aria-label="Simulate a scan"
      style={selectStyle}
      value=""
      onChange={(event) => onScan(event.target.value)}
    >
      <option value="" disabled>
        Simulate a scan
      </option>
      <option value="https://example.com">An unrelated QR code</option>
      {rows.map((row) => (
        <optgroup key={row.id} label={row.name}>
          {layout.boxIdsByRowId
            .get(row.id)
            ?.flatMap((boxId) => boxesById.get(boxId) ?? [])
            .map((box) => (
              <option key={box.id} value={`crabbox:${farm.id}:${box.qrToken}`}>
                {box.code}
              </option>
            ))}
        </optgroup>
      ))}
    </select>,
    document.body,
  );
}

const selectStyle: CSSProperties = {
  position: 'fixed',
  top: 72,
  left: '50%',
  transform: 'translateX(-50%)',
  minHeight: 44,
  padding: '0 12px',
  fontSize: 16,
};

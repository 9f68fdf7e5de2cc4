import { usePalette } from '../styles/palette';
import { ListCard } from './ListCard';
import { SummaryRow } from './SummaryRow';

/** A card of label and value pairs. Falsy entries of `rows` are skipped. */
export function SummaryRows({ rows, isMuted }) {
  const palette = usePalette();
  return (
    <ListCard style={isMuted && { backgroundColor: palette.screen }}>
      {rows.filter(Boolean).map((row) => (
        <SummaryRow key={row.label} {...row} />
      ))}
    </ListCard>
  );
}

import { getInitials } from '../utils/text';
import { IconTile } from './IconTile';

const AVATAR_TONES = ['primary', 'success', 'warning'];

/** Derives the tone from the name, so that a supplier has one colour on every screen. */
function selectTone(name) {
  const codeSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length];
}

export function InitialsAvatar({ name, size, isSolid }) {
  const initials = getInitials(name ?? '');
  if (!initials) {
    return <IconTile icon="business-outline" tone="neutral" size={size} />;
  }
  return <IconTile text={initials} tone={selectTone(name)} size={size} isSolid={isSolid} />;
}

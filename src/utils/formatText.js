/** Inserts thousands separators into a non-negative integer or a string of digits. */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats 1 as "1 card" and 1200 as "1,200 cards". `noun` must have a regular plural. */
export function formatCount(count, noun) {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the truthy elements of `parts` with a middle dot. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the truthy elements of `parts` into a label for screen readers. */
export function joinLabelParts(parts) {
  return parts.filter(Boolean).join(', ');
}

/** Returns the upper-case first letters of the first two words of `name`. */
export function getInitials(name) {
  const firstLetters = name.split(' ').flatMap((word) => word.match(/[\p{L}\d]/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

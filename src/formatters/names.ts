export function formatFullName(person: {
  first_name: string;
  last_name: string;
}): string {
  return `${person.first_name} ${person.last_name}`;
}

/** The first letters of the first and the last word. */
export function getInitials(name: string): string {
  // Array.from splits by code point, which keeps a surrogate pair together.
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name }: { name: string }) {
  const letters = name.match(/(?<!\S)\S/gu) ?? [];
  return (
    <span
      aria-hidden
      className="grid size-[max(2.25rem,2.25em)] shrink-0 place-items-center rounded-full bg-primary-tint text-xs font-bold uppercase text-primary dark:bg-border"
    >
      {letters[0]}
      {letters.slice(1).at(-1)}
    </span>
  );
}

export function Avatar({ name }: { name: string }) {
  const letters = name.match(/(?<!\S)\S/gu) ?? [];
  return (
    <span
      aria-hidden
      className="grid size-9 shrink-0 place-items-center rounded-full bg-primary-tint text-xs font-bold uppercase text-primary"
    >
      {letters[0]}
      {letters.slice(1).at(-1)}
    </span>
  );
}

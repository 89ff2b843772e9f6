import { Progress as Primitive } from 'radix-ui';

export function Progress({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <Primitive.Root
      aria-label={label}
      value={percent}
      className="h-1.5 overflow-hidden rounded-full bg-border"
    >
      <Primitive.Indicator
        className="h-full bg-accent transition-[width]"
        style={{ width: `${percent}%` }}
      />
    </Primitive.Root>
  );
}

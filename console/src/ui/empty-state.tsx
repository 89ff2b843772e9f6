import { use, type ReactNode } from 'react';
import { UnderHeading, WindowTitle } from './page';

interface EmptyStateProps {
  icon: string;
  title: string;
  message: string;
  children?: ReactNode;
}

/** The subject's symbol, as a sign hung in a scaffold bay. */
function SignedBay({ icon }: { icon: string }) {
  return (
    <svg
      aria-hidden
      viewBox="0 0 160 128"
      className="h-32 w-40"
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <circle cx={80} cy={64} r={62} className="fill-primary-tint" />
      <path
        d="M42 18v94M118 18v94M34 28h92M68 28v10M92 28v10M28 112h104M16 112h4M140 112h4"
        className="stroke-primary"
      />
      <rect x={57} y={38} width={46} height={42} rx={6} className="fill-card stroke-primary" />
      <rect x={34} y={90} width={92} height={12} rx={2} className="fill-accent stroke-primary" />
      <path d={icon} transform="translate(65.6 44.6) scale(1.2)" className="fill-primary" />
    </svg>
  );
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const isWholePage = !use(UnderHeading);
  const Heading = isWholePage ? 'h1' : 'h2';
  return (
    <div className="flex flex-col items-center px-2 py-14 text-center *:max-w-full">
      <SignedBay icon={icon} />
      {isWholePage && <WindowTitle title={title} />}
      <Heading className="mt-4 text-lg font-semibold text-primary">{title}</Heading>
      <p className="mt-1 text-balance sm:!max-w-md text-muted-foreground">{message}</p>
      {children && <div className="mt-5 flex flex-wrap justify-center gap-2">{children}</div>}
    </div>
  );
}

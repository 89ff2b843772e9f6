import { topicLines } from '@toeboard/domain';
import { cn } from '../lib/cn';

/** A briefing's content, laid out as the phone presents it. */
export function Topic({ content, className }: { content: string; className?: string }) {
  return (
    <div className={cn('flex flex-col gap-2', className)}>
      {topicLines(content).map((line, index) => (
        <p
          key={index}
          className={cn(
            'flex gap-2',
            line.kind === 'heading' && 'mt-2 font-bold text-primary first:mt-0',
          )}
        >
          {line.kind === 'item' && <span className="font-bold text-primary">{line.mark}</span>}
          <span className="min-w-0">{line.text}</span>
        </p>
      ))}
    </div>
  );
}

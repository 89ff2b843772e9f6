import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';

interface ScrollerProps {
  label: string;
  className?: string;
  children: ReactNode;
}

/** What is too wide for the page scrolls in here. Only then is it a stop for the keyboard. */
export function Scroller({ label, className, children }: ScrollerProps) {
  const { t } = useTranslation();
  const [scrolls, setScrolls] = useState(false);
  const watch = useCallback((frame: HTMLDivElement) => {
    const observer = new ResizeObserver(() => setScrolls(frame.scrollWidth > frame.clientWidth));
    for (const each of [frame, ...frame.children]) observer.observe(each);
    return () => observer.disconnect();
  }, []);
  return (
    <div
      ref={watch}
      // A browser leaves a control that is partly in view where it is.
      onFocus={({ currentTarget }) =>
        currentTarget.querySelector(':focus-visible')?.scrollIntoView({ block: 'nearest' })
      }
      className={cn(
        'relative overflow-x-auto !-outline-offset-2 print:overflow-visible',
        className,
      )}
      {...(scrolls && {
        role: 'region',
        tabIndex: 0,
        'aria-label': t('common.scrolls', { label }),
      })}
    >
      {children}
    </div>
  );
}

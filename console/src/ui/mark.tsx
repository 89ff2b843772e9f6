import markUrl from '../mark.svg';

export const Mark = ({ className }: { className: string }) => (
  <img src={markUrl} alt="" className={className} />
);

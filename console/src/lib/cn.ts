import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({
  extend: { theme: { spacing: ['control'] }, classGroups: { 'font-size': ['text-detail'] } },
});

export const cn = (...classes: ClassValue[]) => merge(clsx(classes));

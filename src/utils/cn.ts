import {type ClassValue, clsx} from 'clsx';
import {extendTailwindMerge} from 'tailwind-merge';

const mergeClasses = extendTailwindMerge({
  extend: {theme: {borderRadius: ['control', 'card', 'sheet']}},
});

/** Joins class names; of two that conflict, the later wins. */
export function cn(...classValues: ClassValue[]): string {
  return mergeClasses(clsx(classValues));
}

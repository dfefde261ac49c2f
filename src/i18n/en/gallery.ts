export const gallery = {
  next: 'Next',
  previous: 'Previous',
} as const;

import * as z from 'zod/mini';

const slideshowPaces = [3, 5, 10] as const;
export type SlideshowPace = (typeof slideshowPaces)[number];

export const settingsSchema = z.object({
  skipChoice: z.boolean(),
  defaultOneAtATime: z.boolean(),
  lockOnHandOver: z.boolean(),
  checksOwnerAfterSession: z.boolean(),
  keepsLocation: z.boolean(),
  slideshowSeconds: z.literal(slideshowPaces),
  adsConsent: z.enum(['unknown', 'granted', 'denied']),
});
export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings: Settings = {
  skipChoice: false,
  defaultOneAtATime: false,
  lockOnHandOver: false,
  checksOwnerAfterSession: true,
  keepsLocation: false,
  slideshowSeconds: 3,
  adsConsent: 'unknown',
};

export function nextPace(pace: SlideshowPace): SlideshowPace {
  return slideshowPaces.find((other) => other > pace) ?? slideshowPaces[0];
}

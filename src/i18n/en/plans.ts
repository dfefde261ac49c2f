export const plans = {
  plan: {
    tier: { free: 'Free', noAds: 'No Ads', plus: 'Plus' },
    badge: 'Plan: {{tier}}',
    see: 'See Plans',
    status: {
      free: 'Up to {{limit}} photos at once, with ads.',
      lifetime: 'Yours for good.',
      trial: 'Free trial until {{date}}.',
      renews: 'Renews on {{date}}.',
      ends: 'Ends on {{date}}.',
      endsWithHistory: 'Plus ends on {{date}}. History is deleted then; your library is not.',
      suspended: 'Plus is on hold with the store. History is hidden and kept.',
      unconfirmed:
        'Your plan could not be confirmed. Go online and check the date. History is kept.',
    },
  },
  paywall: {
    title: 'Plans',
    reason: {
      plans: 'Hand over with confidence',
      pickLimit: 'Show more at once',
      lock: 'Keep the session locked',
      oneAtATime: 'Show them one at a time',
      childMode: 'Made for small hands',
      history: 'Show a set again',
      video: 'Show videos too',
      shareIn: 'Send photos straight here',
    },
    benefits: [
      'Locked handover and Child Mode',
      'Any number of photos and videos',
      'One at a Time, in your order',
      'History, share-in and no ads',
    ],
    included: 'Plus includes',
    choose: 'Choose a plan',
    product: {
      plus_monthly: 'Plus Monthly',
      plus_yearly: 'Plus Yearly',
      plus_lifetime: 'Plus Lifetime',
      noAds_monthly: 'No Ads',
    },
    price: { month: '{{price}} a month', year: '{{price}} a year', lifetime: '{{price}} once' },
    trial: '{{days}} days free for new subscribers',
    noAdsDetail: 'No ads and up to {{limit}} photos',
    owned: 'You have {{name}}. {{status}}',
    restore: 'Restore',
    buy: { trial: 'Start Free Trial', renewing: 'Subscribe', once: 'Buy' },
    terms: {
      trial: 'Free for {{days}} days, then {{price}}. Renews until you cancel.',
      renewing: '{{price}}. Renews until you cancel.',
      once: '{{price}}. Nothing renews.',
    },
    smallPrint:
      'Cancel in your store account at least 24 hours before a renewal. When Plus ends, all History is deleted; your library is never touched.',
    doubleCharge:
      'Lifetime does not cancel your subscription. Cancel it so that you do not pay twice.',
    loading: 'Loading prices',
    unreachable: 'Prices could not be loaded. Check your connection.',
    retry: 'Retry',
    standIn: 'Demo store: no money is charged.',
    phoneOnly:
      'Plans are bought in the iPhone and Android apps. This browser cannot sell or restore one.',
  },
  ad: {
    label: 'Ad',
    title: 'Lose this banner',
    body: 'Any paid tier removes it and shows more at once.',
  },
} as const;

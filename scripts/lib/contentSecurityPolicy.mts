import type { Plugin } from 'vite';

function originOf(name: string, address: string | undefined): string[] {
  if (!address) return [];
  if (!URL.canParse(address)) throw new Error(`${name} is not a URL: "${address}".`);
  return [new URL(address).origin];
}

/** A meta tag, so that the policy holds on any static host. */
export function contentSecurityPolicy(): Plugin {
  let origins: string[] = [];
  return {
    name: 'content-security-policy',
    apply: 'build',
    configResolved({ env }) {
      origins = ['EXPO_PUBLIC_BACKEND_URL', 'EXPO_PUBLIC_SENTRY_DSN'].flatMap((name) =>
        originOf(name, env[name] as string | undefined),
      );
    },
    transformIndexHtml() {
      const content = [
        "default-src 'none'",
        // The HEIC decoder is WebAssembly.
        "script-src 'self' 'wasm-unsafe-eval'",
        // react-native-web and the toasts write their style sheets at run time.
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' blob:",
        'media-src blob:',
        ["connect-src 'self'", ...origins].join(' '),
        "worker-src 'self'",
        "manifest-src 'self'",
        "base-uri 'none'",
        "form-action 'self'",
      ].join('; ');
      const attrs = { 'http-equiv': 'Content-Security-Policy', content };
      return [{ tag: 'meta', attrs, injectTo: 'head-prepend' }];
    },
  };
}

import {createHash} from 'node:crypto';

/**
 * The HTML of a page that runs `code` and may reach no network. `scripts` adds to its policy's
 * script sources, and `rules` adds directives.
 */
export function pageAround(code, {title, scripts = '', rules = []}) {
  const script = code.replace(/<(\/script|!--)/gi, '\\x3C$1');
  const hash = createHash('sha256').update(script).digest('base64');
  // Sibling scripts carry the assets. 'self' does not cover them on file://, so that is named too.
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${hash}' 'self' file: blob: ${scripts}`.trim(),
    'worker-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
    ...rules,
  ].join('; ');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<title>${title}</title>
<body><script>${script}</script></body>
</html>
`;
}

/** The sibling script from which `loadAsset` reads these bytes. */
export const assetScript = bytes =>
  `document.currentScript.base64="${Buffer.from(bytes).toString('base64')}";\n`;

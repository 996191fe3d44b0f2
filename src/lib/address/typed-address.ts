type AddressReading = { address: string; problem?: undefined } | { problem: string; address?: undefined };

function readAddress(typed: string, tidy: (url: URL) => string): AddressReading {
  const text = typed.trim();
  if (!text) return { address: "" };
  if (/\s/.test(text)) return { problem: "An address cannot contain spaces." };

  // A colon before digits starts a port.
  const scheme = /^([a-z][a-z+-]*):(?!\d+(?:\/|$))/i.exec(text)?.[1];
  if (scheme && !/^https?$/i.test(scheme))
    return { problem: `Use an address that starts with https://, not with ${scheme}:` };
  const isThisDevice = /^(?:localhost|127\.0\.0\.1)(?:[:/]|$)/i.test(text);
  try {
    const url = new URL(scheme ? text : `${isThisDevice ? "http" : "https"}://${text}`);
    if (url.username || url.password)
      return { problem: "Leave out the part before @: only a public address works." };
    if (/^(?:localhost|[^.,]+(?:\.[^.,]+)+)$/.test(url.hostname)) return { address: tidy(url) };
  } catch {
    // Told below, like a host name without a dot.
  }
  return { problem: "This is not a web address. Write it like example.org." };
}

/** A site or its API root, without a final slash. Empty text gives an empty address. */
export const readBlogAddress = (typed: string) =>
  readAddress(
    typed,
    ({ origin, pathname }) =>
      origin +
      pathname.replace(/\/+$/, "").replace(/\/index\.php$|(\/wp\/v2(?:\/sites\/[^/]+)?)\/posts$/, "$1"),
  );

/** Calendar apps hand out `webcal://` addresses, which are fetched by https. */
export const readCalendarAddress = (typed: string) =>
  readAddress(typed.replace(/^\s*webcals?:/i, "https:"), (url) => url.origin + url.pathname + url.search);

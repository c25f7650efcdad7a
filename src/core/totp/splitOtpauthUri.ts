interface OtpauthParts {
  /** In lower case, such as `totp` or `hotp`. */
  type: string;
  issuer: string;
  account: string;
  /** Decoded and trimmed values by lower-case name. */
  parameters: Map<string, string>;
}

/** Leaves a stray percent sign and a sequence that is not UTF-8 as they are. */
export function decodePercentEscapes(text: string): string {
  return text.replace(/(?:%[0-7][\da-f])+|(?:%[89a-f][\da-f])+/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

function splitOnce(text: string, index: number): [string, string] {
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

function parseQuery(query: string): Map<string, string> {
  const parameters = new Map<string, string>();
  // A link copied from a page's source has HTML-escaped ampersands.
  for (const pair of query.split(/&(?:amp;)*/i)) {
    const [rawName, rawValue] = splitOnce(pair, pair.indexOf('='));
    const name = rawName.trim().toLowerCase();
    if (!parameters.get(name)) {
      const value = decodePercentEscapes(rawValue.replaceAll('+', ' '));
      parameters.set(name, value.trim());
    }
  }
  return parameters;
}

/** A label is `account` or `issuer:account`, and either may contain a colon. */
function parseLabel(rawLabel: string, issuerParameter: string) {
  const label = decodePercentEscapes(rawLabel).trim();
  let parts = ['', label];
  if (issuerParameter && label.startsWith(`${issuerParameter}:`)) {
    parts = splitOnce(label, issuerParameter.length);
  } else if (rawLabel.includes(':')) {
    parts = splitOnce(rawLabel, rawLabel.indexOf(':')).map(
      decodePercentEscapes,
    );
  } else if (label.includes(':')) {
    parts = splitOnce(label, label.indexOf(':'));
  }
  const [labelIssuer = '', account = ''] = parts.map(part => part.trim());
  // An unescaped "&" or "+" cuts the parameter short, as in AT&T and Disney+.
  const isTruncated =
    labelIssuer.startsWith(issuerParameter) &&
    /^\s*[&+]/.test(labelIssuer.slice(issuerParameter.length));
  return {
    issuer: issuerParameter && !isTruncated ? issuerParameter : labelIssuer,
    account,
  };
}

/**
 * Splits what follows `otpauth:`. URL is not used, because services leave
 * `%`, `?` and `#` unescaped in names, and it would reject or truncate those.
 */
export function splitOtpauthUri(text: string): OtpauthParts {
  const [path, query] = splitOnce(text, text.search(/\?[&\s]*[\w-]+=/));
  const [, type = '', rawLabel = ''] = /^\/*([^/?]*)\/*(.*)$/s.exec(path) ?? [];
  // A "#" that the label also has is part of the issuer's name.
  const parameters = parseQuery(
    rawLabel.includes('#') ? query : query.replace(/#[^#&]*$/, ''),
  );
  return {
    type: type.trim().toLowerCase(),
    parameters,
    ...parseLabel(rawLabel, parameters.get('issuer') ?? ''),
  };
}

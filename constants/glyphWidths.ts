// Advance widths in em, from each font's `hmtx` table, rounded up to 0.02. Each key lists the characters of one width.

function indexByCharacter(widths: Record<string, number>): ReadonlyMap<string, number> {
  return new Map(
    Object.entries(widths).flatMap(([characters, width]) =>
      [...characters].map((character) => [character, width] as const),
    ),
  );
}

/** The SemiBold weights, which are the widest that the app uses. */
export const GLYPH_WIDTHS = {
  lora: indexByCharacter({
    '’': 0.2,
    '.‘·': 0.24,
    ',:': 0.26,
    ' !;': 0.28,
    '()jl': 0.3,
    i: 0.32,
    f: 0.36,
    I: 0.38,
    '1”': 0.4,
    't“': 0.42,
    J: 0.44,
    '-7rs': 0.48,
    '?': 0.5,
    z: 0.52,
    '2acev': 0.54,
    '345gxy': 0.56,
    '689Fbkoq': 0.58,
    LSdp: 0.6,
    Zhu: 0.62,
    '0EPn': 0.64,
    ABTY: 0.66,
    '&R': 0.68,
    CVX: 0.7,
    K: 0.72,
    DGU: 0.76,
    'NOQ…': 0.78,
    H: 0.8,
    w: 0.82,
    '—': 0.86,
    m: 0.92,
    M: 0.96,
    W: 1.02,
  }),
  inter: indexByCharacter({
    ' ': 0.26,
    Iijl: 0.28,
    '‘’': 0.3,
    ',.:·': 0.32,
    '!;': 0.34,
    t: 0.36,
    '()': 0.38,
    fr: 0.4,
    '1': 0.44,
    '-': 0.48,
    '“”': 0.52,
    '?s': 0.56,
    '7JLakxz': 0.58,
    Fcevy: 0.6,
    '5Ehnou': 0.62,
    '2369bdgpq': 0.64,
    '08BPRSZ': 0.66,
    '4&T': 0.68,
    KXY: 0.72,
    ACDUV: 0.74,
    GHN: 0.76,
    OQ: 0.78,
    w: 0.84,
    m: 0.92,
    M: 0.94,
    '…': 0.96,
    '—': 1,
    W: 1.04,
  }),
};

/** Covers other scripts and emoji, which a system font draws. */
export const FALLBACK_GLYPH_WIDTH = 1.3;

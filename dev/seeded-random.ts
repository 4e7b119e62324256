/** Numbers in [0, 1) that repeat for the same seed (Lehmer's minimal standard generator). */
export function seededRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(Math.imul(seed, 0x9e3779b1)) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48271) % modulus;
    return (state - 1) / (modulus - 1);
  };
}

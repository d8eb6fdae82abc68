/** A value for `responses` that sends `firstBody` after a second, and `laterBody` at once. */
export function respondSlowlyOnce(firstBody: unknown, laterBody: unknown) {
  return jest
    .fn(async () => new Response(JSON.stringify(laterBody)))
    .mockImplementationOnce(async () => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return new Response(JSON.stringify(firstBody));
    });
}

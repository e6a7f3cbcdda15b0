/**
 * The code in the newest mail to an address. It waits for queued mail, so call it once the screen
 * shows that the server has answered.
 */
export async function mailedCode(email: string) {
  const response = await fetch(
    `${process.env.TEST_BACKSTAGE_URL}/code?email=${encodeURIComponent(email)}`,
  );
  const text = await response.text();
  if (!response.ok) throw new Error(text);
  return text;
}

/** The next request to the AI gets this reply, and never reaches the server. */
export function answerNextAiRequest(phone, reply, status = 200) {
  phone.network.onNext('/ai/start', async () => new Response(JSON.stringify(reply), { status }));
}

/** Collects what the phone next sends to the AI. */
export function overhearNextAiRequest(phone) {
  const heard = {};
  phone.network.onNext('/ai/start', async (send, request) => {
    Object.assign(heard, (await request.clone().json()).request.input);
    return send();
  });
  return heard;
}

interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

async function sendRequest(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url}: status ${response.status}: ${await response.text()}`);
  return response;
}

/** Sets the SUNAT stand-in's sell rate. The server then reads it and pushes it to open apps. */
export async function setStandInRate(serverUrl: string, rate: number): Promise<void> {
  await sendRequest(`${serverUrl}/dev/rate`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ rate }),
  });
}

/** Returns the newest sign-in code that the mail stand-in received for email. */
export async function readSignInCode(serverUrl: string, email: string): Promise<string> {
  const response = await sendRequest(`${serverUrl}/dev/mail.json`);
  const messages = (await response.json()) as MailMessage[];
  const code = messages.find(({ to }) => to === email)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`read sign-in code: no message to ${email} holds one`);
  return code;
}

/** Adds the next event to a shipment of the DHL stand-in. */
export async function advanceShipment(serverUrl: string, trackingNumber: string): Promise<void> {
  await sendRequest(`${serverUrl}/dev/shipments/${trackingNumber}/advance`, { method: 'POST' });
}

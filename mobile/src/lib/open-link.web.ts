/** A new tab, so that the app keeps running. It opens at once, since browsers allow that only during a tap. */
export async function openLink(url: string | Promise<string>): Promise<void> {
  const tab = window.open('', '_blank');
  if (tab)
    tab.opener = null;
  try {
    const address = await url;
    tab?.location.replace(address);
  }
  catch (error) {
    tab?.close();
    throw error;
  }
}

/** A file's sender comes in two fields. A pasted one is as it was copied, often "Name <address>". */
export function senderOf({ sender, senderName }) {
  if (senderName) return { name: senderName, address: sender };
  const [, name, address] = sender.match(/^"?([^<>"]+)"? ?<([^<>]+)>$/) ?? [];
  return name ? { name: name.trim(), address } : { name: sender };
}

/** Groups the digits of a Turkish number in E.164. Any other contact is returned as it is. */
export function formatContact(address: string): string {
  return address.replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, '+90 $1 $2 $3 $4');
}

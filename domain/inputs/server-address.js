import * as z from 'zod';

const ADDRESS = /^(?:(https?):\/\/)?((?:[a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?)(?:[/?#]\S*)?$/;

/** Takes a host or any link to the server, and gives its origin. A bare host with a port is a server without a proxy. */
export const serverAddressInput = z.object({
  address: z
    .string()
    .trim()
    .toLowerCase()
    .regex(ADDRESS, 'Enter an address such as https://jobsite.company.example.')
    .transform((typed) => {
      const [, scheme, host, port] = typed.match(ADDRESS);
      return `${scheme ?? (port ? 'http' : 'https')}://${host}`;
    }),
});

import { normalizeSearchText, splitSearchTerms } from "@/lib/domain/text";

interface SearchableCustomer {
  name: string;
  phone: string | null;
  email: string | null;
  addresses: { line: string }[];
}

// Normalizing thousands of customers on every keystroke would block the JavaScript thread.
const searchTexts = new WeakMap<SearchableCustomer, string>();

function getSearchText(customer: SearchableCustomer): string {
  const { name, phone, email, addresses } = customer;
  const text =
    searchTexts.get(customer) ??
    normalizeSearchText([name, phone, email, ...addresses.map(({ line }) => line)].join(" "));
  searchTexts.set(customer, text);
  return text;
}

function matchesTerm(customer: SearchableCustomer, term: string): boolean {
  if (getSearchText(customer).includes(term)) return true;
  // A number in national format may start with a trunk prefix of 0, which E.164 omits.
  return /^0\d+$/.test(term) && customer.phone !== null && customer.phone.includes(term.slice(1));
}

/** Keeps the customers whose name, phone, e-mail and addresses together hold every word of `query`. */
export function searchCustomers<T extends SearchableCustomer>(customers: T[], query: string): T[] {
  const terms = splitSearchTerms(query);
  return customers.filter((customer) => terms.every((term) => matchesTerm(customer, term)));
}

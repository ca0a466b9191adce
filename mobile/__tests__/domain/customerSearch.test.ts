import { searchCustomers } from "@/lib/domain/customerSearch";

const CAFE = {
  name: "Café Zoë",
  phone: "+12025550143",
  email: "zoe@example.com",
  addresses: [{ line: "4 Quay Road" }],
};
const GARAGE = { name: "O'Neill Garage", phone: "+442079460958", email: null, addresses: [] };

test.each([
  ["cafe zoe", CAFE],
  ["quay cafe", CAFE],
  ["(202) 555-0143", CAFE],
  ["zoe@example", CAFE],
  ["oneill", GARAGE],
  ["020 7946 0958", GARAGE],
])("%s finds its customer", (query, expected) => {
  expect(searchCustomers([CAFE, GARAGE], query)).toEqual([expected]);
});

import { parseCardFormMessage } from "@/lib/domain/cardForm";

test.each([
  { type: "resize", height: 320 },
  { type: "source", source: "src_1" },
])("a $type message is parsed", (message) => {
  expect(parseCardFormMessage(JSON.stringify(message))).toEqual(message);
});

test.each(["ready", "null", '{"type":"source"}', '{"type":"resize","height":0}'])("%s is ignored", (data) => {
  expect(parseCardFormMessage(data)).toBeUndefined();
});

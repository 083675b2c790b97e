import { parseArticle } from "@bedroll/server/content/articleFile";
import { parseDealers } from "@bedroll/server/content/dealerSheet";
import { parseLinks } from "@bedroll/server/content/linkSheet";
import { expect, test } from "vitest";

const HEADER = "name,city,lat,lng,phone\n";
const DEALER = {
  id: expect.any(String),
  name: "Racks, Inc",
  city: "São Paulo",
  lat: -23.55,
  lng: -46.6,
  phone: "+55 11 5555",
};
const article = (frontMatter, body = "Text") => parseArticle("name", `---\n${frontMatter}\n---\n${body}`);

test.each(
  Object.entries({
    "commas and quotes": `${HEADER}"Racks, Inc",São Paulo,-23.55,-46.6,+55 11 5555`,
    "semicolons with decimal commas":
      "name;city;lat;lng;phone\nRacks, Inc;São Paulo;-23,55;-46,6;+55 11 5555",
    "tabs, other headings and another order":
      " PHONE \tLongitude\tNotes\tLat\tCity\tName\n+55 11 5555\t−46.6\tok\t-23.55\tSão Paulo\tRacks, Inc",
    "a title and empty rows":
      "Dealers, north, south;;;;\n;;;;\n\nname;city;lat;lng;phone\n\nRacks, Inc;São Paulo;-23,55;-46,6;+55 11 5555;\n;;;;\n",
  }),
)("a dealer sheet with %s reads the same", (_, sheet) => {
  expect(parseDealers(sheet)).toEqual([DEALER]);
});

test.each([
  ["it is empty", "\n"],
  ["no rows under the header", HEADER],
  ["the header lacks lng", "name,city,lat,phone\nA,B,1,555"],
  ['two columns could be "name"', "name,city,lat,lng,phone,Dealer\n"],
  ['row 3: lat "91" must be a number from -90 to 90', `${HEADER}\nA,B,91,2,555`],
  ["row 2: lng is required", `${HEADER}A,B,1,,555`],
  ["row 2: it has more cells than the header", `${HEADER}A,B,1,5,2,5,555`],
  ['row 2: phone "5.12555E+09" is not a phone number', `${HEADER}A,B,1,2,5.12555E+09`],
  ["row 2: a quotation mark", `${HEADER}"A,B,1,2,555\nC,D,1,2,555`],
  ["the limit is 50000", HEADER + "A,B,1,2,555\n".repeat(50_001)],
])("a dealer sheet is refused with: %s", (cause, sheet) => {
  expect(() => parseDealers(sheet)).toThrow(cause);
});

test("a link's category may be spelt loosely, but its address must be https", () => {
  const sheet = (row) => parseLinks(`category,title,url\n${row}`);
  expect(sheet("Install Manuals,Guide,HTTPS://Example.test/a b")).toMatchObject([
    { category: "install_manual", url: "https://example.test/a%20b" },
  ]);
  expect(() => sheet("shop,Shop,http://example.test")).toThrow(
    "row 2: url must be an address that starts with https://",
  );
  expect(() => sheet("toys,Toys,https://example.test")).toThrow('row 2: category "toys" must be one of');
});

test.each([
  [
    "2027-03-14T00:00:00.000Z",
    ["2027-03-14", '"2027/3/14"', "14 March 2027", "Mar 14, 2027", "14.03.2027", "3/14/2027", "14-Mar-2027"],
  ],
  [
    "2027-03-14T13:30:00.000Z",
    [
      "2027-03-14 13:30",
      "2027-03-14T13:30:00.000000Z",
      "2027-03-14T08:30:00-05:00",
      "March 14th, 2027 1:30 PM UTC",
    ],
  ],
])("every usual spelling of %s reads the same", (time, spellings) => {
  for (const written of spellings)
    expect(article(`title: A\npublishedAt: ${written}`).publishedAt.toISOString(), written).toBe(time);
});

test("front matter values stay text, and the body keeps its own rules", () => {
  expect(article("Title: 2.10\nimage_url:", "\nOne\n\n---\n\nTwo\n")).toEqual({
    name: "name",
    title: "2.10",
    imageUrl: null,
    body: "One\n\n---\n\nTwo",
  });
});

test.each([
  ["title is required", "imageUrl: https://example.test/a.png"],
  ["at most 200", `title: ${"x".repeat(201)}`],
  ["not valid YAML", "title: News: today"],
  ['cut off at its "#"', "title: Tip #3"],
  ['has "publishAt"', "title: A\npublishAt: 2030-01-01"],
  ["starts with https://", "title: A\nimageUrl: http://example.test/a.png"],
  ["day first or month first", "title: A\npublishedAt: 03/04/2027"],
  ["is not a date", "title: A\npublishedAt: 2027-02-30"],
])("an article is refused with: %s", (cause, frontMatter) => {
  expect(() => article(frontMatter)).toThrow(cause);
});

export const guides = {
  title: "Guides",
  subtitle: "Read them on the plane. They work offline.",
  topics: "Before you ride",
  bookingSites: "Official booking sites",
  article: "Guide",
  contents: "In this guide",
};

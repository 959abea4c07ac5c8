export const shell = {
  tabs: { home: "Home", guides: "Guides", phrases: "Phrases", settings: "Settings" },
  renderError: {
    title: "Something went wrong",
    message: "This screen could not open. Your journey is still saved.",
  },
  startupError: {
    title: "Iriro could not start",
    message:
      "Your journey is still saved. For help right now, call the tourist hotline on {{phoneNumber}}.",
    retry: "Try again",
  },
};

// The real sheet needs Reanimated's runtime, which `renderRouter` replaces with a mock.
jest.mock("@gorhom/bottom-sheet", () => {
  const libraryMock = jest.requireActual("@gorhom/bottom-sheet/mock");

  // The library's mock never calls `onClose`.
  class ClosableBottomSheet extends libraryMock.default {
    close() {
      this.props.onClose();
    }
  }

  return { __esModule: true, ...libraryMock, default: ClosableBottomSheet };
});

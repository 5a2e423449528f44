import {
  createAspectFillMapping,
  createAspectFitMapping,
  mapImageToView,
  mapViewToImage,
} from './viewMapping';

const IMAGE_SIZE = { width: 1200, height: 1600 };
const VIEW_SIZE = { width: 300, height: 800 };
const IMAGE_CORNER = { x: -0.5, y: -0.5 };

test('crops both sides equally to fill the view', () => {
  expect(mapImageToView(createAspectFillMapping(IMAGE_SIZE, VIEW_SIZE), IMAGE_CORNER)).toEqual({
    x: -150,
    y: 0,
  });
});

test('letterboxes to fit the view', () => {
  expect(mapImageToView(createAspectFitMapping(IMAGE_SIZE, VIEW_SIZE), IMAGE_CORNER)).toEqual({
    x: 0,
    y: 200,
  });
});

test("maps the view's centre to the image's centre", () => {
  expect(mapViewToImage(createAspectFillMapping(IMAGE_SIZE, VIEW_SIZE), { x: 150, y: 400 })).toEqual({
    x: 599.5,
    y: 799.5,
  });
});

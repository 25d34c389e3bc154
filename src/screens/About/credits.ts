export interface Link {
  label: string;
  url: string;
}

export interface Credit {
  /** Selects the description of the changes under `settings.about.changes`. */
  id: 'stoneDetection' | 'goBoard' | 'gobanDataSet' | 'exifReader';
  name: string;
  author: string;
  url: string;
  license: Link;
  /** A license text that must be reproduced with the work. */
  notice?: string;
}

const CC_BY_LICENSE: Link = {
  label: 'CC BY 4.0',
  url: 'https://creativecommons.org/licenses/by/4.0/',
};

const GOBAN_DATA_SET_NOTICE = [
  'MIT License',
  'Copyright (c) 2019 Tristan',
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
].join('\n\n');

/** The photos that shaped the recognizer's weights. Their licenses require these credits. */
export const TRAINING_DATASETS: Credit[] = [
  {
    id: 'stoneDetection',
    name: 'Stone Detection',
    author: 'hubbleunit (Roboflow Universe)',
    url: 'https://universe.roboflow.com/hubbleunit/stone-detection-k4yeu',
    license: CC_BY_LICENSE,
  },
  {
    id: 'goBoard',
    name: 'GO board',
    author: 'test-pfq3c (Roboflow Universe)',
    url: 'https://universe.roboflow.com/test-pfq3c/go-board-4kjuw',
    license: CC_BY_LICENSE,
  },
  {
    id: 'gobanDataSet',
    name: 'goban_data_set',
    author: 'Tristan (GitHub: irglbriz)',
    url: 'https://github.com/irglbriz/goban_data_set',
    license: { label: 'MIT', url: 'https://opensource.org/license/mit' },
    notice: GOBAN_DATA_SET_NOTICE,
  },
];

/** The Mozilla Public License requires a pointer to this library's source. */
export const EXIF_READER: Credit = {
  id: 'exifReader',
  name: 'ExifReader',
  author: 'Mattias Wallander',
  url: 'https://github.com/mattiasw/ExifReader',
  license: { label: 'MPL 2.0', url: 'https://www.mozilla.org/MPL/2.0/' },
};

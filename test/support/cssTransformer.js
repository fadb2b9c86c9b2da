// Metro and Vite compile global.css. Jest renders without styles.
module.exports = {process: () => ({code: ''})};

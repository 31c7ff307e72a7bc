// A browser's first use of storage and of its locale data is slow. Both are got over with here,
// while the app's own script is still loading.
localStorage.key(0);
new Intl.DateTimeFormat().format();

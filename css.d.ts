// NativeWind compiles global.css; the import has no exports.
declare module '*.css';

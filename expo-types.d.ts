// Declares `require.context` and CSS imports.
/// <reference types="expo/types" />

import { defineConfig } from '@playwright/test';
import tests from './playwright.config';

/** Walks through the product as the tests do, and saves the manual's pictures. */
export default defineConfig({ ...tests, testMatch: '**/*.pictures.ts', projects: undefined });

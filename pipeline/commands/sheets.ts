// npm run sheets [-- BOOK [CHAPTERS]]
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { findPictureProblems } from '../art/composePicture';
import { CELLS_PER_SHEET, writeContactSheet, type ContactSheetCell } from '../art/contactSheet';
import { compileBookChapter } from '../chapter/compileBookChapter';
import { getBook, listBooks, type Book } from '../content/books';
import { loadRoles } from '../content/cast';
import { hasChapterFile } from '../content/chapterFile';
import { composeScenePicture } from '../pack/scenePicture';
import { BUILD_DIRECTORY } from '../paths';
import { reportContentError, runCommand } from './runCommand';
import { selectChapters } from './selectChapters';

const SHEETS_DIRECTORY = path.join(BUILD_DIRECTORY, 'sheets');

function listSceneCells(book: Book, chapters: number[]): ContactSheetCell[] {
  const rolesById = loadRoles(listBooks());
  const cells: ContactSheetCell[] = [];
  for (const scene of chapters.flatMap((chapter) => compileBookChapter(book, chapter, rolesById).scenes)) {
    try {
      cells.push({ svg: composeScenePicture(scene).svg, caption: `${scene.verseRef} ${scene.title}` });
      for (const problem of findPictureProblems(scene.picture, scene.id)) console.warn(`${scene.verseRef}: ${problem}`);
    } catch (error) {
      reportContentError(error);
    }
  }
  return cells;
}

async function writeSheets(name: string, cells: ContactSheetCell[]): Promise<void> {
  mkdirSync(SHEETS_DIRECTORY, { recursive: true });
  for (let start = 0; start < cells.length; start += CELLS_PER_SHEET) {
    const sheetNumber = String(start / CELLS_PER_SHEET + 1).padStart(2, '0');
    const outputPath = path.join(SHEETS_DIRECTORY, `${name}-${sheetNumber}.png`);
    await writeContactSheet(cells.slice(start, start + CELLS_PER_SHEET), outputPath);
    console.log(path.relative(process.cwd(), outputPath));
  }
}

void runCommand(async ([bookId, range]) => {
  for (const book of bookId ? [getBook(bookId)] : listBooks()) {
    const chapters = selectChapters(book, range).filter((chapter) => hasChapterFile(book, chapter));
    await writeSheets(range ? `${book.bookId}_${range}` : book.bookId, listSceneCells(book, chapters));
  }
});

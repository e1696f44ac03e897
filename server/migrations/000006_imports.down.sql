DROP TABLE activity_marks, imported_results, imports;

.toolbar {
  display: grid;
  gap: 16px;
  margin-bottom: var(--gap);
}

.search {
  display: flex;
  align-items: center;
  min-height: 50px;
  padding-inline: 2px;
  border: 1px solid var(--border);
  border-radius: var(--radius-field);
  background: var(--surface);
  color: var(--text-muted);
}

.search:focus-within {
  border-color: var(--focus);
  box-shadow: 0 0 0 1px var(--focus);
}

/* iOS zooms in on a focused field whose text is under 16 px. */
.search input {
  flex: 1;
  align-self: stretch;
  width: 0;
  outline: 0;
  color: var(--text);
  font-size: 1rem;
  text-overflow: ellipsis;
  appearance: none;
}

.search input::placeholder {
  color: var(--text-muted);
  opacity: 1;
}

.search input::-webkit-search-cancel-button {
  display: none;
}

.pagination {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 20px;
  margin-top: 24px;
}

.pagination p {
  grid-column: 2;
  color: var(--text-muted);
  text-align: center;
}

.pagination .button {
  padding-inline: 16px;
}

.pagination [rel='prev'] {
  justify-self: end;
}

.pagination [rel='next'] {
  justify-self: start;
}

@media (min-width: 48em) {
  .toolbar {
    grid-template-columns: 1fr 22rem;
    align-items: center;
  }

  .toolbar .section-heading {
    order: -1;
    justify-content: start;
  }

  .pagination {
    margin-top: 32px;
  }

  .pagination span {
    padding-inline: 4px;
  }
}

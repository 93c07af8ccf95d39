.store-information {
  display: grid;
  gap: 20px 48px;
  margin-top: 32px;
  padding: 20px 20px 12px;
}

.store-information h2 {
  margin-bottom: 4px;
  font-size: 0.9375rem;
}

.store-information p {
  color: var(--text-muted);
}

.store-information a {
  display: flex;
  align-items: center;
  gap: 10px;
  width: fit-content;
  min-height: 44px;
  color: var(--primary);
  font-weight: 600;
}

.payment-methods {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}

@media (hover: hover) {
  .store-information a:hover {
    text-decoration: underline;
  }
}

@media (min-width: 60em) {
  .store-information {
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    margin-top: 56px;
    padding: 32px 40px;
  }

  .store-information p {
    margin-top: 12px;
  }
}

export function ListSection({ title, items, emptyText, renderItem }) {
  return (
    <section aria-label={title}>
      <h3>
        {title} ({items.length})
      </h3>
      <div className="card">
        {items.length === 0 && (
          <div className="row">
            <small>{emptyText}</small>
          </div>
        )}
        {items.map((item) => (
          <div key={item.id} className="row">
            {renderItem(item)}
          </div>
        ))}
      </div>
    </section>
  );
}

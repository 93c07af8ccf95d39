import type { LocalNotification } from '../../../src/services/Notifications';
import { useObservableValue } from '../useObservableValue';
import { notificationPresses, shownNotifications } from './systemState';

function dismissNotification(notification: LocalNotification): void {
  shownNotifications.set(shownNotifications.get().filter((shown) => shown !== notification));
}

function pressNotification(notification: LocalNotification): void {
  dismissNotification(notification);
  notificationPresses.emit(notification.target);
}

export function NotificationBanners() {
  const notifications = useObservableValue(shownNotifications);
  return (
    <div className="notifications">
      {notifications.map((notification, index) => (
        <article key={index}>
          <button className="content" onClick={() => pressNotification(notification)}>
            <small>Arribo · {notification.channelName}</small>
            <strong>{notification.title}</strong>
            {notification.body}
          </button>
          <button aria-label="Dismiss" onClick={() => dismissNotification(notification)}>
            ×
          </button>
        </article>
      ))}
    </div>
  );
}

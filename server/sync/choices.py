from django.db import models


class Category(models.TextChoices):
    WEBSITE = "website"
    INSTAGRAM = "instagram"
    FACEBOOK = "facebook"
    X_TWITTER = "x_twitter"
    TIKTOK = "tiktok"
    TEXT = "text"
    PHONE = "phone"
    APP = "app"
    RAFFLE = "raffle"
    EMAIL = "email"
    POSTAL = "postal"
    YOUTUBE = "youtube"


class Delta(models.IntegerChoices):
    ENTRY = 1
    UNDO = -1


class NotificationMethod(models.TextChoices):
    EMAIL = "email"
    DM = "dm"
    PHONE = "phone"
    TEXT = "text"
    POST = "post"
    ANNOUNCED = "announced"
    OTHER = "other"


class DeliveryStatus(models.TextChoices):
    PENDING = "pending"
    RECEIVED = "received"
    NOT_RECEIVED = "not_received"


class Recurrence(models.TextChoices):
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    ONEOFF = "oneoff"

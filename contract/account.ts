import Joi from "joi";
import { exactText, trimmedText } from "./text";

export interface User {
  id: string;
  email: string;
  createdAt: string;
}

export interface SignedIn {
  token: string;
  user: User;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface PasswordReset extends Credentials {
  code: string;
}

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export interface ContactMessage {
  subject: string;
  message: string;
}

const email = trimmedText("Email", 254)
  .lowercase()
  .email({ tlds: false })
  .required()
  .messages({ "string.email": "Enter an email like name@example.com" });

const newPassword = (label: string): Joi.StringSchema => exactText(label, 8, 128).required();
const knownPassword = (label: string): Joi.StringSchema => exactText(label, 1, 128).required();

export const signUpSchema = Joi.object<Credentials>({ email, password: newPassword("Password") });

export const signInSchema = Joi.object<Credentials>({ email, password: knownPassword("Password") });

export const forgotSchema = Joi.object<{ email: string }>({ email });

export const passwordResetSchema = Joi.object<PasswordReset>({
  email,
  code: trimmedText("Code", 32)
    .replace(/[\s-]/g, "")
    .pattern(/^\d{8}$/)
    .required()
    .messages({ "string.pattern.base": "The code has 8 digits" }),
  password: newPassword("New password"),
});

export const passwordChangeSchema = Joi.object<PasswordChange>({
  currentPassword: knownPassword("Current password"),
  newPassword: newPassword("New password"),
});

export const contactSchema = Joi.object<ContactMessage>({
  subject: trimmedText("Subject", 150).required(),
  message: trimmedText("Message", 5000).required(),
});

export const pushTokenSchema = Joi.object<{ token: string }>({
  token: trimmedText("Token", 512).required(),
});

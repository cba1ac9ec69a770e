// Gradle and Xcode look for this file.
import './native/main';
